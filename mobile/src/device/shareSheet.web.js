export async function shareAsFile({ name, content, mimeType, title }) {
  const files = [new File([content], name, { type: mimeType })];
  if (navigator.canShare?.({ files })) {
    await navigator.share({ files, title }).catch((error) => {
      if (error.name !== "AbortError") throw error;
    });
    return;
  }
  // Desktop browsers have no share sheet: the file is saved instead.
  const href = URL.createObjectURL(files[0]);
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

export async function shareFile({ uri, ...options }) {
  const content = await (await fetch(uri)).blob();
  await shareAsFile({ content, ...options });
}
