import { useState } from 'react';
import { DEFAULT_ROULETTE_PARAMS, type RouletteParams } from '../../../experiments/labs/roulette';
import { formatInteger } from '../../../format/formatNumber';
import { parseSampleSize } from '../../../format/parseNumber';
import type { SpinPreset } from '../../../navigation/routes';
import { describeEvent } from './describeEvent';

const DEFAULT_PRESET: SpinPreset = { params: DEFAULT_ROULETTE_PARAMS, sampleSize: 1_000 };

interface SpinSetup {
  params: RouletteParams;
  setParams: (params: RouletteParams) => void;
  isEventValid: boolean;
  sampleSizeText: string;
  setSampleSizeText: (text: string) => void;
  /** Null while sampleSizeText is invalid. */
  sampleSize: number | null;
}

/** The form state that the roulette model and the streak lab share. */
export function useSpinSetup(preset = DEFAULT_PRESET): SpinSetup {
  const [params, setParams] = useState(preset.params);
  const [sampleSizeText, setSampleSizeText] = useState(formatInteger(preset.sampleSize));
  const sampleSize = parseSampleSize(sampleSizeText);
  return {
    params,
    setParams,
    isEventValid: describeEvent(params).errorMessage === undefined,
    sampleSizeText,
    setSampleSizeText,
    sampleSize: sampleSize.isValid ? sampleSize.value : null,
  };
}
