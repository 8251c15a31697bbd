{{define "title"}}Privacy policy{{end}}

{{define "content"}}
<section class="summary">
  <h2>In short</h2>
  <ul>
    <li>There is no account, and no advertising.</li>
    <li>Your sessions pass through our server, but are not saved on it.</li>
    <li>We store only what you choose to send: a logo or a support request.</li>
  </ul>
</section>

<section>
  <h2>During a session</h2>
  <p>
    Our server passes the session between its devices: the session’s name, timer, page, notes, rundown and style,
    and each device’s name, role, battery level and connection status. It holds these in memory only while it
    passes them on, and keeps no record of the session. They are not end-to-end encrypted.
  </p>
  <p>
    Every device that joins can read the whole session and keeps a copy. Share your code, PIN and links only with
    people you trust.
  </p>
  <p>
    Each installation makes a random device ID, which the server and the other devices in your session see. It is
    not your phone’s advertising ID or serial number.
  </p>
</section>

<section>
  <h2>Logs</h2>
  <p>
    The server’s logs hold the time, kind, result and duration of requests, and technical errors. They hold no PIN,
    session code, link or note. The server keeps your network (IP) address in memory for a short time, to limit abuse.
  </p>
</section>

<section>
  <h2>Logos</h2>
  <p>
    If you add an event logo, we store a copy with its metadata, such as location and camera details, removed.
    Anyone with its long random address can see it, which includes every device in your session.
  </p>
  {{if .HasExpiryJobs}}
  <p>
    A logo is deleted once no device has loaded it for {{.LogoRetentionDays}} days. Removing it from a session does
    not delete it sooner. To enforce upload limits, your device ID and network address are stored with it, and erased
    after about {{.LogoQuotaHours}} hours.
  </p>
  {{else}}
  <p>
    To enforce upload limits, your device ID and network address are stored with it. This server does not delete
    these or the logo automatically: ask us to.
  </p>
  {{end}}
</section>

<section>
  <h2>Support requests</h2>
  <p>
    If you contact support, we store your message, the app’s version and, if you give one, your reply address.
    Connection diagnostics are attached only if you choose, and you can read them first. They hold no PIN or note.
  </p>
  <p>
    The request is emailed to our support mailbox, where it stays until we delete it. The server’s copy and its
    diagnostics are deleted after {{.SupportRetentionDays}} days.
  </p>
</section>

<section>
  <h2>On your device</h2>
  <p>
    The app saves your settings, recent sessions with their codes, PINs and last state, style presets, rundowns and
    whether you have Pro. Deleting the app deletes them, apart from any backup of your phone. The random secret behind
    your device ID is kept in the phone’s secure storage, where an iPhone may keep it after the app is deleted.
  </p>
  <p>
    A browser display saves its device ID and last session in that browser’s storage, and uses no cookies. Clear the
    site’s data to remove them.
  </p>
</section>

<section>
  <h2>Camera and photos</h2>
  <p>
    The camera is used only to scan a session’s QR code. Its pictures are read on your phone, and are never saved or
    sent. For a logo, the app sees only the photo that you pick.
  </p>
  <p>
    On Android, Google’s ML Kit barcode scanner reads the code. It does not send pictures to Google, but may contact
    Google for updates and send it usage and performance figures, under
    <a href="https://policies.google.com/privacy">Google’s privacy policy</a>. Type the code instead if you would rather
    not scan.
  </p>
</section>

<section>
  <h2>Purchases</h2>
  <p>
    Apple’s App Store or Google Play handles the payment for Pro, under its own privacy policy. The store tells the app
    whether you own Pro, and the app tells your session. Our server receives no payment details or store account.
  </p>
</section>

<section>
  <h2>Your choices</h2>
  <p>
    You can ask us for a copy of a logo or support request, or to correct or delete it. As there is no account, tell us
    roughly when you sent it, so that we can find it.
  </p>
</section>

{{template "contact" .}}
{{end}}
