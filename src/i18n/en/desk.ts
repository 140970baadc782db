export const desk = {
  desk: {
    title: 'Desk',
    stayTitle: 'Stay',
    show: 'Show',
    view: { parked: 'Parked now', attention: 'Needs attention', past: 'Past' },
    none: {
      parked: 'Nobody is parked',
      attention: 'Nothing needs attention',
      past: 'No past stays yet',
    },
    searchPlate: 'Search by plate',
    searchWholePlate: 'Search by whole plate',
    noMatch: 'No plate matches “{{plate}}”',
    entered: 'Entered {{time}}',
    reason: 'Reason',
    reasonHint: 'It goes in the log with your name.',
    attention: {
      declined: 'Card declined',
      payment_unknown: 'Payment unknown',
      paid_not_left: 'Paid but not left',
      entry_unanswered: 'Entry unanswered',
      left_unpaid: 'Let out unpaid',
      long_stay: 'Parked unusually long',
    },
    advice: {
      declined:
        'The card was declined. The driver can pay with another in the app.',
      payment_unknown:
        'The payment has no answer yet, and will settle by itself. You can open the gate meanwhile.',
      paid_not_left:
        'This stay is paid, but no exit confirmed opening. Open a gate, or end the stay if the car has gone.',
      entry_unanswered:
        'The entry gate did not answer, so this car may or may not be inside.',
      left_unpaid:
        'This car was let out by hand. End the stay to charge or waive it.',
      long_stay:
        'This car has been inside for over three days. If it has gone, end the stay at the time it left.',
    },
  },
  openGate: {
    title: 'Open a gate',
    forCar: 'Open a gate for this car',
    gate: 'Gate',
    choose: 'Choose a gate',
    opened: 'The gate opened',
    forStay:
      'Opening an exit for {{plate}} stops its meter and charges nothing.',
  },
  endStay: {
    title: 'End the stay',
    submit: 'End it',
    intro: 'This ends the stay of {{plate}}. It opens no gate.',
    paidIntro:
      '{{plate}} has paid. This marks the car as gone, and charges nothing more.',
    time: 'Ended at',
    timeHint: 'In this phone’s timezone',
    now: 'Now',
    whenStopped: 'When the meter stopped',
    resolution: 'Payment',
    charge: 'Charge {{total}}',
    chargeDetail: 'To the card on file',
    waive: 'Close with no charge',
    result: 'The stay has ended',
    result_payment_failed:
      'The card was declined. The driver must pay before parking again',
    result_pending_payment:
      'The charge has no answer yet. It will settle by itself',
  },
  refund: {
    title: 'Refund',
    submit: 'Send the refund',
    amount: 'Amount',
    limit: 'Up to {{total}}',
    done: 'Refund sent',
    intro: 'The money goes back to {{card}}, and {{name}} gets a credit note.',
    pending:
      'A refund is waiting for the payment provider. It will finish by itself.',
  },
  log: {
    title: 'Log',
    none: 'Nothing logged yet',
    noneHint: 'Gates opened by hand, stays ended and refunds are listed here.',
    action: {
      open_gate: 'Opened a gate',
      charge_stay: 'Billed a stay',
      waive_stay: 'Waived a stay',
      mark_left: 'Marked a car as gone',
      refund: 'Refunded',
    },
  },
  takings: {
    title: 'Takings',
    period: 'Period',
    periods: { week: '7 days', month: 'This month', lastMonth: 'Last month' },
    from: 'From',
    to: 'To',
    net: 'Net',
    invoices_one: '{{count}} invoice',
    invoices_other: '{{count}} invoices',
    refunded: 'Refunded',
    tax: 'Tax within the net',
    none: 'No takings in this period',
    shareCsv: 'Share as CSV',
  },
} as const;
