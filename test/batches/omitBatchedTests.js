const { findBatchPath } = require('./batchMembers');

/** Jest's `filter`: a selected file runs alone only if its batch is not selected too. */
module.exports = function omitBatchedTests(testPaths) {
  const unbatchedPaths = testPaths.filter(
    (testPath) => !testPaths.includes(findBatchPath(testPath)),
  );
  return { filtered: unbatchedPaths.map((test) => ({ test })) };
};
