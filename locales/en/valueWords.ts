export const valueWords = { yes: 'Yes', no: 'No', untitled: 'Untitled', deleted: '(deleted)' };
