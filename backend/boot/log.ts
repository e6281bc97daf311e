import winston from 'winston';
import { rootCause } from '../db/rootCause';

export interface Log {
  info(message: string): void;
  warn(message: string, error?: unknown): void;
  error(message: string, error?: unknown): void;
}

/** Pass a failure as the second argument: that keeps users' text and tokens out of the log. */
export const createLog = (destination: NodeJS.WritableStream): Log => {
  const logger = winston.createLogger({
    format: winston.format.printf(
      ({ level, message }) =>
        `${new Date().toISOString()} ${level}: ${String(message)}`,
    ),
    transports: new winston.transports.Stream({ stream: destination }),
  });
  return {
    info: (message) => logger.info(message),
    warn: (message, error) =>
      logger.warn(error ? `${message}: ${rootCause(error).message}` : message),
    error: (message, error) =>
      logger.error(error ? `${message}: ${rootCause(error).stack}` : message),
  };
};
