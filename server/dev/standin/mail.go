package standin

import (
	"encoding/base64"
	"errors"
	"io"
	"mime"
	"mime/multipart"
	"mime/quotedprintable"
	"net/mail"
)

// Mail is a received message, decoded.
type Mail struct {
	// Recipients comes from the SMTP envelope.
	Recipients []string
	Header     mail.Header
	Body       string
	// Attachments maps each file name to its content.
	Attachments map[string]string
}

// parseMail expects go-mail's encodings: a quoted-printable body, and
// attachments in base64.
func parseMail(content io.Reader) (Mail, error) {
	message, err := mail.ReadMessage(content)
	if err != nil {
		return Mail{}, err
	}
	parsed := Mail{Header: message.Header, Attachments: map[string]string{}}
	_, parameters, err := mime.ParseMediaType(message.Header.Get("Content-Type"))
	if err != nil {
		return Mail{}, err
	}
	if parameters["boundary"] == "" {
		parsed.Body, err = readText(quotedprintable.NewReader(message.Body))
		return parsed, err
	}

	parts := multipart.NewReader(message.Body, parameters["boundary"])
	for {
		// NextPart decodes quoted-printable content.
		part, err := parts.NextPart()
		if errors.Is(err, io.EOF) {
			return parsed, nil
		}
		if err != nil {
			return Mail{}, err
		}
		if part.FileName() == "" {
			parsed.Body, err = readText(part)
		} else {
			parsed.Attachments[part.FileName()], err = readText(base64.NewDecoder(base64.StdEncoding, part))
		}
		if err != nil {
			return Mail{}, err
		}
	}
}

func readText(reader io.Reader) (string, error) {
	content, err := io.ReadAll(reader)
	return string(content), err
}
