import type { moderation as german } from '../de/moderation';

export const moderation: typeof german = {
  title: 'Moderation',
  forbidden: 'For moderators only',
  refresh: 'Refresh',
  approve: 'Approve',
  reject: 'Reject',
  rejectSubmit: 'Send rejection',
  hideSubmit: 'Hide now',
  rejectTitle: 'Reject application',
  rejectHint: 'The applicant receives this text and can apply again.',
  claims: 'Claims “{{name}}”',
  dismiss: 'Dismiss',
  hide: 'Hide',
  unhide: 'Unhide',
  hideTitle: 'Hide content',
  hideHint: 'The operator receives this text.',
  reasonLabel: 'Reason',
  deletedAccount: 'Deleted account',
  appVersion: 'Version {{version}}',
  tabs: {
    requests: 'Applications',
    reports: 'Reports',
    feedback: 'Feedback',
  },
  reportStatuses: {
    open: 'Open',
    hidden: 'Hidden',
  },
  empty: {
    requests: {
      title: 'No open applications',
      message: 'New operators and claims appear here for review.',
    },
    open: {
      title: 'No open reports',
      message: 'Whatever guests report appears here.',
    },
    hidden: {
      title: 'Nothing is hidden',
      message: 'You can unhide hidden content here.',
    },
    feedback: {
      title: 'No feedback yet',
      message: 'Praise, criticism and ideas from the app appear here.',
    },
  },
  targetTypes: {
    venue: 'Venue',
    photo: 'Photo',
    special: 'Special',
    event: 'Event',
  },
  reasons: {
    incorrect: 'Incorrect details',
    closed: 'Permanently closed',
    offensive: 'Offensive content',
    rights: 'Infringes someone’s rights',
    spam: 'Advertising or spam',
    other: 'Something else',
  },
  suggestions: {
    proofMissing: {
      label: 'No proof',
      text: 'Please name a proof that we can check, such as your business registration.',
    },
    notReachable: {
      label: 'Not reachable',
      text: 'We could not reach anyone at the venue. Please give us a number to call.',
    },
    incorrect: {
      label: 'Incorrect',
      text: 'The details are not correct.',
    },
    rights: {
      label: 'Others’ rights',
      text: 'The content infringes the rights of others.',
    },
    offensive: {
      label: 'Offensive',
      text: 'The content is insulting or offensive.',
    },
  },
  report: {
    title: 'Report content',
    introduction: 'Our team looks at every report. You remain anonymous.',
    target: 'What is it about?',
    wholeVenue: 'The venue as a whole',
    photo: 'Photo {{number}}',
    reason: 'What is wrong?',
    reasonRequired: 'Please choose a reason.',
    note: 'Details (optional)',
    submit: 'Send report',
    sent: 'Thank you for your report',
  },
};
