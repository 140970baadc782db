const password = 'lift the red arm';

export const DEMO_LOGINS = {
  drivers: [
    { name: 'Dana Whitfield', email: 'dana@liftlane.test', password },
    { name: 'Noor Haddad', email: 'noor@liftlane.test', password },
  ],
  operators: [
    { name: 'Omar Reyes', email: 'omar@liftlane.test', password },
    { name: 'Olga Petrenko', email: 'olga@liftlane.test', password },
  ],
} as const;
