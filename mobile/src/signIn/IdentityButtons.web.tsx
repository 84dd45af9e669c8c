/** Apple and Google sign-in are native, so the browser offers a password only. */
export default function IdentityButtons(): null {
  return null;
}
