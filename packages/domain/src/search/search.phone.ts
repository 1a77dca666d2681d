const LOCAL_NUMBERS = 1e7;

/** The rows whose phone is, or starts with, what was typed; null when it is not a phone number. */
export function matchPhone(text: string, phones: Float64Array): number[] | null {
  // Fewer than six digits could be a ZIP or a Queens house number.
  const digits = /[a-z]/i.test(text) ? '' : text.replace(/\D/g, '').replace(/^1(?=\d{10})/, '');
  if (digits.length < 6 || digits.length > 10) return null;

  const number = Number(digits);
  // 0 marks a row without a phone.
  if (number === 0) return [];

  const rows: number[] = [];
  if (digits.length === 10) {
    for (let row = phones.indexOf(number); row >= 0; row = phones.indexOf(number, row + 1)) {
      rows.push(row);
    }
    return rows;
  }

  const rest = 10 ** (10 - digits.length);
  phones.forEach((phone, row) => {
    const isLocalPart = digits.length === 7 && phone % LOCAL_NUMBERS === number;
    if (isLocalPart || Math.floor(phone / rest) === number) rows.push(row);
  });
  return rows;
}
