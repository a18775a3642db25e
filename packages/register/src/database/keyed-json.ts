/** A key and some stored JSON as the `doc` that `selectDocs` reads. `json_array` would parse it only to write it again. */
export function keyedJson(key: string, json: string): string {
  return `printf('[%s,%s]', json_quote(${key}), ${json}) AS doc`;
}
