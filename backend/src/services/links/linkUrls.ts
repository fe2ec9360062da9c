import { parseHttpUrl } from './resource';

const TRACKING_PARAMETER_PATTERN =
  /^(utm_.*|fbclid|gclid|dclid|msclkid|igsh|igshid|mibextid|rdid|share_id|share_url|mc_[ce]id|ref_src|__cft__.*|__tn__)$/;

/** Pages that only forward to, or frame, the URL in one of their query parameters. */
const WRAPPER_PATTERN =
  /^((\w+\.)?reddit\.com\/media$|out\.reddit\.com\/|lm?\.(facebook|instagram|threads)\.(com|net)\/|(www\.)?google\.[a-z.]{2,6}\/(url|imgres)$)/;
const TARGET_PARAMETERS = ['imgurl', 'url', 'u', 'q'];

export function removeTrackingParameters(url: URL): string {
  const cleanedUrl = new URL(url);
  for (const name of url.searchParams.keys()) {
    if (TRACKING_PARAMETER_PATTERN.test(name)) cleanedUrl.searchParams.delete(name);
  }
  return cleanedUrl.href;
}

export function removeQuery(url: URL): string {
  return url.origin + url.pathname;
}

export function unwrapUrl(url: URL): URL {
  if (!WRAPPER_PATTERN.test(url.host + url.pathname)) return url;
  return TARGET_PARAMETERS.map((name) => parseHttpUrl(url.searchParams.get(name))).find(Boolean) ?? url;
}

export function hasVideoExtension(url: URL): boolean {
  return /\.(mp4|m4v|mov|webm|m3u8)$/i.test(url.pathname);
}

export function hasMediaExtension(url: URL): boolean {
  return hasVideoExtension(url) || /\.(jpe?g|a?png|gif|webp|avif|heic)$/i.test(url.pathname);
}
