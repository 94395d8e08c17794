/** Returns a function that removes an Expo subscription, even one that is still being set up. */
export function createUnsubscribe(subscriptionPromise, onError) {
  const settledSubscription = subscriptionPromise.catch((error) => {
    onError?.(error);
    return null;
  });
  return () => {
    settledSubscription.then((subscription) => subscription?.remove());
  };
}
