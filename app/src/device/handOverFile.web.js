export async function handOverFile({ name, mediaType, text }) {
  const href = `data:${mediaType};charset=utf-8,${encodeURIComponent(text)}`;
  Object.assign(document.createElement('a'), { href, download: name }).click();
}
