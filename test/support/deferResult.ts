/**
 * Lets the next call of `service[methodName]` run, but defers its result until
 * `releaseResult`. `completion` resolves once that result exists.
 */
export function deferNextResult(service, methodName) {
  const callMethod = service[methodName];
  let reportCompletion;
  let releaseResult;
  const completion = new Promise(resolve => (reportCompletion = resolve));
  const release = new Promise(resolve => (releaseResult = resolve));

  service[methodName] = async (...args) => {
    service[methodName] = callMethod;
    const result = await callMethod(...args);
    reportCompletion();
    await release;
    return result;
  };
  return {completion, releaseResult};
}
