/** Every code that the server refuses with: its HTTP status and its English wording. */
export const REFUSALS = {
  // Any route
  invalid_input: [400, 'Check the highlighted fields.'],
  malformed_request: [400, "The request couldn't be read."],
  unauthenticated: [401, 'Sign in again to continue.'],
  forbidden: [403, "You can't do that."],
  profile_required: [403, 'Finish your profile first.'],
  not_found: [404, "That doesn't exist any more."],
  too_large: [413, "That's too large to send."],
  rate_limited: [429, 'Too many tries.'],
  internal: [500, 'Something went wrong on our side. Try again.'],
  unavailable: [503, 'The server is busy or restarting. Try again shortly.'],

  // Accounts
  wrong_credentials: [403, 'Wrong email or password.'],
  wrong_password: [403, "That isn't your current password."],
  wrong_code: [403, "That code isn't right."],
  code_expired: [403, 'That code no longer works. Ask for a new one.'],
  account_suspended: [403, 'This account has been suspended.'],
  wrong_origin: [403, "To sign in, open Local Plans at the server's own address."],
  email_taken: [409, 'That address already has an account.'],
  resend_too_soon: [429, 'Wait a moment before asking for the code again.'],
  too_many_codes: [429, 'Too many codes were sent to this address.'],
  too_many_wrong_codes: [429, 'Too many wrong codes for this address.'],
  too_many_passwords: [429, 'Too many wrong passwords. Wait, or sign in with a code.'],

  // Uploads
  image_too_large: [413, 'That image is too large. Choose a smaller one, of up to 10 MB.'],
  not_an_image: [415, 'Choose a JPEG, PNG or WebP image.'],
  upload_quota: [429, "You've uploaded many images today."],

  // Communities
  members_only: [403, 'Only members of the community can do that.'],
  admins_only: [403, "Only the community's admins can do that."],
  owner_only: [403, "Only the community's owner can do that."],
  banned: [403, "You've been banned from this community."],
  community_not_found: [404, 'Community not found'],
  name_taken: [409, 'A community with this name already exists.'],
  member_changed: [409, 'Another admin has already decided about this person.'],
  hand_over_first: [409, 'Hand the community over to someone else before you leave.'],

  // Plans
  link_without_point: [
    400,
    'That link is shortened, or holds no location. Open it, press and hold the place on the map, and paste the coordinates that appear.',
  ],
  organizer_only: [403, 'Only the organizer can do that.'],
  removed_from_plan: [403, 'The organizer removed you from this plan.'],
  plan_not_found: [404, 'Plan not found'],
  plan_ended: [409, 'This plan has ended.'],
  plan_cancelled: [409, 'This plan was cancelled.'],
  plan_changed: [409, 'This plan has just changed. Take another look.'],
  organizer_must_stay: [409, "The organizer can't leave the plan. Cancel it instead."],

  // Chat and safety
  cannot_message: [403, "This message couldn't be sent."],
  chat_archived: [409, 'This chat is archived.'],
  message_expired: [409, 'This message took too long to arrive.'],
  already_reported: [409, "You've already reported this."],
  report_closed: [409, 'This report has already been handled.'],
};

/** Thrown by server code to turn a request or socket event down. */
export class Refusal extends Error {
  /** `details` joins the reply: `fields`, `retryAfter` in seconds, or facts for the screen. */
  constructor(code, details = {}) {
    const [status, message] = REFUSALS[code];
    super(message);
    Object.assign(this, {code, status, details});
  }

  static fields(fields) {
    return new Refusal('invalid_input', {fields});
  }

  toJSON() {
    return {code: this.code, message: this.message, ...this.details};
  }
}
