const SECRET_PATTERNS = {
  // A top-level domain starts with a letter, which leaves a release name such as `app@1.0.0` intact.
  email: /[^\s"<>@]{1,64}(?:@|%40)[^\s"<>@/]{1,253}\.[^\s\d"<>@/.,)]{2,}/g,
  jsonWebToken: /\beyJ[\w-]+\.[\w-]+\.[\w-]*/g,
  authorizationHeader: /Bearer\s+\S+/gi,
  namedValue: /(?:token|receipt|key|code)(?:=|":\s*")[^\s&"]+/gi,
  opaqueToken: /[\w+=-]{64,}/g,
};

export function redactSecrets(text: string): string {
  return Object.values(SECRET_PATTERNS).reduce((redacted, pattern) => redacted.replace(pattern, '[redacted]'), text);
}
