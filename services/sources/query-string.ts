// The iOS extension's JavaScript engine has no URLSearchParams.

export type QueryParameters = Readonly<Record<string, string | number | boolean | undefined>>;

/** Also encodes a form body. Undefined parameters are left out. */
export function encodeQuery(parameters: QueryParameters): string {
  return Object.entries(parameters)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
}

export function appendQuery(url: string, parameters: QueryParameters = {}): string {
  const query = encodeQuery(parameters);
  const separator = url.includes('?') ? '&' : '?';
  return query === '' ? url : `${url}${separator}${query}`;
}
