type ParseErrorCode = 'required' | 'invalidFormat' | 'outOfRange' | 'ambiguous';

/** `message` is the text that users see beside the field; it is undefined for valid input. */
export type ParseResult<Value> =
  | { isValid: true; value: Value; message?: undefined }
  | { isValid: false; error: ParseErrorCode; message: string };
