/** Browsers disagree on a backslash, and an invisible character can disguise the host. */
const AMBIGUOUS_CHARACTER = /[\s\\\0-\u001f\u007f\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/;
const WEB_LINK = /^(https?):\/\/(?:[^/?#]*@)?([^/?#@:%]+)(?::\d+)?(?:[/?#].*)?$/i;

export interface WebLink {
  url: string;
  /** The host that the browser contacts, without any user name in front of it. */
  host: string;
}

/** Returns undefined unless the whole of `text` is one http or https URL. */
export function parseWebLink(text: string): WebLink | undefined {
  const url = text.trim();
  const match = AMBIGUOUS_CHARACTER.test(url) ? null : WEB_LINK.exec(url);
  if (!match) return undefined;
  const [, scheme, host] = match;
  // Android matches an intent's scheme case-sensitively, and QR codes often hold upper case.
  return { url: scheme.toLowerCase() + url.slice(scheme.length), host: host.toLowerCase() };
}
