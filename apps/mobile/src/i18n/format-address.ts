interface Address {
  street: string;
  postcode: string;
  town: string;
}

/** "Kelterweg 4, 69117 Heidelberg". An imported venue may lack the street and the postcode. */
export function formatAddress({ street, postcode, town }: Address): string {
  return [street, `${postcode} ${town}`.trim()].filter(Boolean).join(', ');
}
