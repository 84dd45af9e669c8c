module.exports = {
  generatePDF: jest.fn(async ({ fileName }) => ({ filePath: `/cache/${fileName}.pdf` })),
};
