import {AppError} from '../errors';

/** `allowedProtocols` has entries such as "https:". */
export function assertAllowedUrl(
  url: string,
  allowedProtocols: readonly string[],
): void {
  const isAllowed = allowedProtocols.some(protocol =>
    url.toLowerCase().startsWith(`${protocol}//`),
  );
  if (!isAllowed) {
    throw new AppError(
      'insecureUrl',
      `Protocol not allowed: url=${url}, allowedProtocols=${allowedProtocols}`,
    );
  }
}
