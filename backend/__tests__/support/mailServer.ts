import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

/** A local SMTP server that keeps what it is sent. */
export async function startMailServer() {
  const mails: { to: string[]; source: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      password === "mail-password" ? done(null, { user: username }) : done(new Error("Wrong password")),
    async onData(stream, { envelope }, done) {
      mails.push({ to: envelope.rcptTo.map(({ address }) => address), source: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  return {
    url: `smtp://seller:mail-password@127.0.0.1:${smtp.server.address().port}`,
    mails,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
