/** Returns a function that runs async jobs one after another. A job that fails doesn't stop the next. */
export function createQueue() {
  let tail = Promise.resolve();
  return (job) => {
    const result = tail.then(job);
    tail = result.catch(() => {});
    return result;
  };
}
