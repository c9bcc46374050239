import { isJsonText } from './kvValue';

const TOKEN_PATTERN = /"(?:[^"\\]|\\.)*"|[{}[\]:,]|[^\s{}[\]:,"]+/g;

function minimizeEscapes(token: string): string {
  return token.startsWith('"') ? JSON.stringify(JSON.parse(token)) : token;
}

/**
 * Returns the compact JSON of each member of the object `jsonText`, or `null` for any other text.
 * Unlike `JSON.parse`, it keeps the order of members and every digit of an integer above 2^53.
 */
export function parseJsonMembers(jsonText: string): Map<string, string> | null {
  const tokens = isJsonText(jsonText) ? jsonText.match(TOKEN_PATTERN) : null;
  if (tokens?.[0] !== '{') {
    return null;
  }
  const members = new Map<string, string>();
  let memberTokens: string[] = [];
  let depth = 0;
  for (const token of tokens.slice(1)) {
    if (depth > 0 || (token !== ',' && token !== '}')) {
      depth += Number(token === '{' || token === '[') - Number(token === '}' || token === ']');
      memberTokens.push(minimizeEscapes(token));
    } else if (memberTokens[0] !== undefined) {
      members.set(JSON.parse(memberTokens[0]) as string, memberTokens.slice(2).join(''));
      memberTokens = [];
    }
  }
  return members;
}
