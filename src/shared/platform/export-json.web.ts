import type * as Phone from './export-json';

export const exportJson: typeof Phone.exportJson = async (fileName, json) => {
  const link = document.createElement('a');
  link.href = `data:application/json,${encodeURIComponent(json)}`;
  link.download = fileName;
  link.click();
};
