/** The operator login that `npm run dev` creates in its own database. */
export const TEST_OPERATOR = { email: 'operator@example.com', password: 'chalkline-development' };
