/** Posts a card to a stand-in's hosted page, and returns where the page redirects. */
export async function submitCardForm(pageUrl: string, cardNumber: string) {
  const response = await fetch(pageUrl, {
    method: 'POST',
    body: new URLSearchParams({ cardNumber }),
    redirect: 'manual',
  });
  const destination = response.headers.get('location');
  if (!destination) {
    throw new Error(`The card page answered ${response.status}`);
  }
  return destination;
}
