module.exports = { print: jest.fn(async ({ jobName }) => jobName) };
