import type { PickedFile, Pickers } from '../../src/services/pickers/pickers';

function chooseFiles(accept: string): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    multiple: true,
    hidden: true,
    accept,
  });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(
        Array.from(input.files ?? [], (file) => ({
          name: file.name,
          byteCount: file.size,
          readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        })),
      );
    };
    input.click();
  });
}

export const browserPickers: Pickers = {
  pickFiles: () => chooseFiles(''),
  pickPhotos: () => chooseFiles('image/*'),
};
