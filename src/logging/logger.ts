import { consoleTransport, logger as reactNativeLogs } from 'react-native-logs';

/** Writes to the console only: no log entry leaves the device. */
export const logger = reactNativeLogs.createLogger({ transport: consoleTransport });
