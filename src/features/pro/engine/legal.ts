interface LegalPage {
  title: string;
  sections: { heading: string; text: string }[];
}

export const LEGAL_PAGES: Record<'terms' | 'privacy', LegalPage> = {
  terms: {
    title: 'Terms',
    sections: [
      {
        heading: 'Seven free days',
        text: 'Everything is free for 7 days from the first launch. Nothing is charged when they end, and nothing starts by itself.',
      },
      {
        heading: 'What stays free',
        text: 'Home with On this day and all its recommendations, the viewer, keyword search, favoriting, hiding, marking and restoring, and sharing a photo. Drift, search filters, memory cards, setting up the widget and deleting in Review need Pro.',
      },
      {
        heading: 'Quarterly',
        text: 'Your store account is charged the price shown when you confirm, and again every 3 months. To stop, cancel in your store account at least 24 hours before a period ends. Pro lasts to the end of what you paid for.',
      },
      {
        heading: 'Lifetime',
        text: 'One payment, for as long as Tideline runs on your phone. It does not cancel a quarterly subscription: do that in your store account.',
      },
      {
        heading: 'Payments and refunds',
        text: 'The App Store or Google Play handles both, under its own terms, which also cover your license to the app. Pro works for 7 days at a time without reaching the store.',
      },
      {
        heading: 'Your photos',
        text: 'They are yours, and so are the cards that you make. Tideline deletes nothing until you confirm it with your phone, which keeps deleted photos for about 30 days. Tideline is not a backup.',
      },
    ],
  },
  privacy: {
    title: 'Privacy',
    sections: [
      {
        heading: 'Nothing is collected',
        text: 'Tideline has no server, no account, no analytics and no advertising. Your photos are never uploaded.',
      },
      {
        heading: 'What stays on your phone',
        text: 'An index of your photos (dates, sizes, locations and albums), what you decided about them, and small copies of the photos in your widget. Deleting the app deletes all of that. The record of your free days and your plan may outlast it. An iPhone includes app data in your own backups.',
      },
      {
        heading: 'Place names',
        text: 'If you turn them on, your phone’s geocoder sends coordinates rounded to about 1 km to Apple or Google, and never a photo. You can turn this off in Settings. Tideline never reads where you are.',
      },
      {
        heading: 'Sharing',
        text: 'Shared photos, cards and widget copies are new files without location data. A card prints its date and place unless you turn that line off.',
      },
      {
        heading: 'Purchases',
        text: 'The App Store or Google Play takes the payment. Tideline learns only which plan you own.',
      },
    ],
  },
};
