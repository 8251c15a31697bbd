{{define "title"}}Terms of use{{end}}

{{define "content"}}
<section class="summary">
  <h2>In short</h2>
  <ul>
    <li>Use Wingcue for any lawful event, paid or unpaid.</li>
    <li>What you put on stage stays yours.</li>
    <li>Networks fail, so keep a backup for anything critical.</li>
  </ul>
</section>

<section>
  <h2>Using Wingcue</h2>
  <p>
    These terms cover the Wingcue app, its browser display and the server that connects them. By using Wingcue, you
    agree to them. You need no account.
  </p>
  <p>
    Anyone with your session’s code and PIN can join it, and a controller can change what the stage shows. You are
    responsible for who you share them with.
  </p>
</section>

<section>
  <h2>Your content</h2>
  <p>
    You keep all rights to your notes, rundowns and logos. You allow us to pass them between your devices, and to store
    logos, only so that Wingcue works. Upload only pictures that you have the right to use.
  </p>
  <p>We keep no copy of your sessions, so we cannot restore one.</p>
</section>

<section>
  <h2>Fair use</h2>
  <p>
    Do not join a session without permission, show or upload anything unlawful, or overload or interfere with the
    service. We limit connections and uploads, and may remove content or block access that breaks these terms.
  </p>
</section>

<section>
  <h2>Pro</h2>
  <p>
    Pro is a one-off purchase from Apple’s App Store or Google Play. The store sets out the price, takes the payment and
    handles refunds. You can restore Pro on other devices that use the same store account. A refund ends Pro.
  </p>
</section>

<section>
  <h2>Reliability</h2>
  <p>
    Wingcue depends on your devices and network, and on our server. It is provided as it is, with no promise that it
    will always be available or accurate. Do not rely on it for cues that affect anyone’s safety.
  </p>
  <p>
    As far as the law allows, we are not liable for loss caused by an outage, a delay or an error. Nothing here limits
    your rights as a consumer, or any liability that the law does not allow us to limit.
  </p>
</section>

<section>
  <h2>Changes</h2>
  <p>We may change the service and these terms. This page always shows the terms that apply now.</p>
</section>

{{template "contact" .}}
{{end}}
