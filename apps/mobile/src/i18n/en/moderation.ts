import type { moderation as german } from '../de/moderation';

export const moderation: typeof german = {
  title: 'Moderation',
  forbidden: 'For moderators only',
  refresh: 'Refresh',
  approve: 'Approve',
  approveTitle: 'Approve “{{name}}”?',
  approveMessage: '{{email}} will be able to publish venues.',
  approveClaimMessage: '{{email}} will manage “{{name}}” and be able to publish venues.',
  reject: 'Reject',
  rejectSubmit: 'Send rejection',
  hideSubmit: 'Hide now',
  rejectTitle: 'Reject application',
  rejectHint: 'The applicant will see this and can apply again.',
  claim: 'Claim',
  dismiss: 'Dismiss',
  hide: 'Hide',
  unhide: 'Unhide',
  hideTitle: 'Hide content',
  hideHint: 'The operator will see this.',
  reasonLabel: 'Reason',
  deletedAccount: 'Deleted account',
  appVersion: 'Version {{version}}',
  decisions: {
    approved: 'Application approved',
    rejected: 'Application rejected',
    dismiss: 'Report dismissed',
    hide: 'Content hidden',
    unhide: 'Content visible again',
  },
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
      message: 'Reports from guests appear here.',
    },
    hidden: {
      title: 'Nothing is hidden',
      message: 'Anything you hide appears here and can be restored.',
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
      text: 'Please provide proof that we can verify, such as your business registration.',
    },
    notReachable: {
      label: 'No answer',
      text: 'We could not reach anyone at the venue. Please give us a number to call.',
    },
    incorrect: {
      label: 'Incorrect',
      text: 'The details are not correct.',
    },
    rights: {
      label: 'Infringement',
      text: 'The content infringes the rights of others.',
    },
    offensive: {
      label: 'Offensive',
      text: 'The content is insulting or offensive.',
    },
  },
  report: {
    title: 'Report content',
    introduction: 'Our team reviews every report. You remain anonymous.',
    target: 'What are you reporting?',
    wholeVenue: 'The venue as a whole',
    photos: 'Photos',
    photo: 'Photo {{number}}',
    reason: 'What’s wrong?',
    reasonRequired: 'Please choose a reason.',
    note: 'Details (optional)',
    submit: 'Send report',
    sent: 'Thank you for your report',
  },
};
