package standin

import (
	"io"
	"net"

	"github.com/emersion/go-smtp"

	"wingcue/server/internal/config"
)

// SMTP is a running SMTP server without TLS or authentication.
type SMTP struct {
	Settings config.Mail
	Close    func()
}

// StartSMTP starts a server that passes each mail to receive, and refuses the
// mail if receive returns an error.
func StartSMTP(receive func(Mail) error) (SMTP, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return SMTP{}, err
	}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{receive: receive}, nil
	}))
	go func() { _ = server.Serve(listener) }()

	address := listener.Addr().(*net.TCPAddr)
	return SMTP{
		Settings: config.Mail{
			Host: address.IP.String(), Port: address.Port, Security: config.SMTPSecurityNone,
			From: "wingcue@example.com", To: "support@example.com",
		},
		Close: func() { _ = server.Close() },
	}, nil
}

// smtpSession implements smtp.Session.
type smtpSession struct {
	receive    func(Mail) error
	recipients []string
}

func (s *smtpSession) Reset()                               { s.recipients = nil }
func (s *smtpSession) Logout() error                        { return nil }
func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *smtpSession) Data(content io.Reader) error {
	mail, err := parseMail(content)
	if err != nil {
		return err
	}
	mail.Recipients = s.recipients
	return s.receive(mail)
}
