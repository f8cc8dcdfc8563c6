import type { NativeAttendee, NativeEvent } from './library';

// iOS says which attendee is the user. Android gives addresses, and the calendar's owner has one.
function isSameAddress(a?: string | null, b?: string | null): boolean {
  return !!a && a.toLowerCase() === b?.toLowerCase();
}

/** Someone else organised it. */
export function isInvitation({ organizer, organizerEmail }: NativeEvent, owner?: string): boolean {
  if (organizer) return !organizer.isCurrentUser;
  return !!organizerEmail && !!owner && !isSameAddress(organizerEmail, owner);
}

export function hasDeclined(attendee: NativeAttendee, owner?: string): boolean {
  const { status, isCurrentUser, email } = attendee;
  return status === 'declined' && (isCurrentUser || isSameAddress(email, owner));
}

export function isOrganiser({ role, email, url }: NativeAttendee, event: NativeEvent): boolean {
  return (
    role === 'organizer' ||
    isSameAddress(email, event.organizerEmail) ||
    isSameAddress(url, event.organizer?.url)
  );
}
