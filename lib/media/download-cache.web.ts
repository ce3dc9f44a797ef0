const urls: string[] = [];

export function cacheDownload(bytes: ArrayBuffer, mimeType: string): string {
  const url = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  urls.push(url);
  return url;
}

export function emptyDownloadCache(): void {
  for (const url of urls.splice(0)) URL.revokeObjectURL(url);
}
