const failOnImport = () => {
  throw new Error("The other platform's library was imported.");
};

beforeEach(() => jest.resetModules());

test.each([
  ['ios', './healthKit', './healthConnect'],
  ['android', './healthConnect', './healthKit'],
])('on %s, only %s is imported', (OS, ownModulePath, otherModulePath) => {
  const adapter = {};
  jest.doMock('react-native', () => ({ Platform: { OS } }));
  jest.doMock(ownModulePath, () => ({ healthKit: adapter, healthConnect: adapter }));
  jest.doMock(otherModulePath, failOnImport);

  expect(require('./healthStore').healthStore).toBe(adapter);
});
