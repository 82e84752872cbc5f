export interface CalendarEvent {
  title: string;
  startsAt: Date;
  endsAt: Date;
  location?: string;
  notes?: string;
}

export interface CalendarAdapter {
  /** Opens the system's prefilled event form. Only iOS 16 needs, and so can deny, a permission. */
  addEvent(event: CalendarEvent): Promise<'presented' | 'permission_denied'>;
}
