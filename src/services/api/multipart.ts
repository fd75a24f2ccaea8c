/**
 * The `bodySerializer` of a multipart route. It omits absent fields. A photo's field must come from
 * `platform.files.createUploadPart`, since a phone cannot upload other kinds of part.
 */
export function buildMultipartBody(
  fields: Record<string, string | Blob | null | undefined>,
): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== null && value !== undefined) form.append(name, value);
  }
  return form;
}
