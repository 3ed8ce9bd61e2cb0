export const shareJsonFile = async (name, text) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
};

// A download belongs to the browser.
export const deleteSharedFile = async () => {};
