export const TEST_PASSWORD = 'downbeat-8pm';

/** The fictional musicians of the seed data. */
export const TEST_LOGINS = {
  leader: {
    email: 'priya@example.com',
    name: 'Priya Raman',
    instruments: ['vocals', 'keys'],
    description: 'bandleader',
  },
  bassist: {
    email: 'dana@example.com',
    name: 'Dana Whitfield',
    instruments: ['bass'],
    description: 'side player',
  },
  drummer: {
    email: 'marcus@example.com',
    name: 'Marcus Bell',
    instruments: ['drums', 'percussion'],
    description: 'side player',
  },
  soloist: {
    email: 'theo@example.com',
    name: 'Theo Lindqvist',
    instruments: ['guitar', 'vocals', 'bass'],
    description: 'solo player',
  },
};

export type SeedRole = keyof typeof TEST_LOGINS;
