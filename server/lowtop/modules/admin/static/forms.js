// Conveniences only: every page works, and every rule is enforced, without this file.

for (const form of document.querySelectorAll('form[data-confirm]')) {
  form.addEventListener('submit', (event) => {
    if (!window.confirm(form.dataset.confirm)) event.preventDefault();
  });
}

for (const form of document.querySelectorAll('form[data-guard]')) {
  let isDirty = form.dataset.guard === 'dirty';
  form.addEventListener('input', () => (isDirty = true));
  form.addEventListener('submit', () => (isDirty = false));
  window.addEventListener('beforeunload', (event) => isDirty && event.preventDefault());
}

for (const input of document.querySelectorAll('input[data-max-bytes]')) {
  input.addEventListener('change', () => {
    const maxBytes = Number(input.dataset.maxBytes);
    const isTooLarge = input.files[0]?.size > maxBytes;
    input.setCustomValidity(isTooLarge ? `The image is larger than ${maxBytes / 2 ** 20} MB.` : '');
    input.reportValidity();
  });
}

// Removing an image that failed to load reveals its tile's placeholder.
for (const image of document.querySelectorAll('.thumbnail img')) {
  if (image.complete && image.naturalWidth === 0) image.remove();
  image.addEventListener('error', () => image.remove());
}
