/** A field without children is selected whole. */
type FieldMask = Map<string, FieldMask>;

/** Consumes `tokens` up to the parenthesis that closes the current group. */
function parseGroup(tokens: string[], mask: FieldMask): FieldMask {
  let field = mask;
  for (let token = tokens.shift(); token && token !== ')'; token = tokens.shift()) {
    if (token === ',') {
      field = mask;
    } else if (token === '(') {
      parseGroup(tokens, field);
    } else {
      const child: FieldMask = field.get(token) ?? new Map();
      field.set(token, child);
      field = child;
    }
  }
  return mask;
}

function selectFields(value: unknown, mask: FieldMask): unknown {
  if (mask.size === 0 || typeof value !== 'object' || value === null) {
    return value;
  }
  if (Array.isArray(value)) {
    return value.map((item) => selectFields(item, mask));
  }
  const entries = Object.entries(value).flatMap(([name, child]) => {
    const childMask = mask.get(name);
    return childMask ? [[name, selectFields(child, childMask)]] : [];
  });
  return Object.fromEntries(entries);
}

/** Answers with the fields that a mask such as `a/b,c(d,e)` names. No mask selects everything. */
export function respondWithFields(resource: object, fields = ''): Response {
  const mask = parseGroup(fields.match(/\w+|[(),]/g) ?? [], new Map());
  return Response.json(selectFields(resource, mask));
}
