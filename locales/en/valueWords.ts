export const valueWords = { yes: 'Yes', no: 'No', untitled: 'Untitled', deleted: '(deleted)' };

export const periodWords = {
  week: (firstDay: string): string => `Week of ${firstDay}`,
  quarter: (number: number, year: string): string => `Q${number} ${year}`,
};
