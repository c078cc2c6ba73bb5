// Package mailer sends sign-in codes over SMTP.
package mailer

import (
	"context"
	"fmt"
	netmail "net/mail"

	"github.com/wneessen/go-mail"

	"stacktally/server/internal/auth"
)

// The values of Config.Security.
const (
	SecurityStartTLS = "starttls"
	SecurityTLS      = "tls"
	SecurityNone     = "none"
)

const bodyFormat = `Your Stacktally sign-in code is %s.

Enter it in the app within %.0f minutes. If you didn't ask for a code, you can ignore this email.
`

// Config holds the SMTP_ settings.
type Config struct {
	Host     string `env:"HOST,notEmpty"`
	Port     int    `env:"PORT" envDefault:"587"`
	Security string `env:"SECURITY" envDefault:"starttls"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM,notEmpty"`
}

// Mailer opens one SMTP connection per message, and is safe for concurrent use.
type Mailer struct {
	client *mail.Client
	from   string
}

// New validates config without connecting.
func New(config Config) (*Mailer, error) {
	if _, err := netmail.ParseAddress(config.From); err != nil {
		return nil, fmt.Errorf("SMTP_FROM: %w", err)
	}
	options := []mail.Option{mail.WithPort(config.Port)}
	switch config.Security {
	case SecurityStartTLS:
		options = append(options, mail.WithTLSPolicy(mail.TLSMandatory))
	case SecurityTLS:
		options = append(options, mail.WithSSL())
	case SecurityNone:
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_SECURITY: %q is not starttls, tls or none", config.Security)
	}
	if config.Username != "" {
		options = append(options,
			mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover), mail.WithUsername(config.Username), mail.WithPassword(config.Password))
	}
	client, err := mail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("SMTP_HOST or SMTP_PORT: %w", err)
	}
	return &Mailer{client: client, from: config.From}, nil
}

// SendCode delivers one code.
func (m *Mailer) SendCode(ctx context.Context, code auth.CodeMessage) error {
	message := mail.NewMsg()
	if err := message.From(m.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := message.To(code.Email); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	message.Subject(code.Code + " is your Stacktally sign-in code")
	message.SetBodyString(mail.TypeTextPlain, fmt.Sprintf(bodyFormat, code.Code, auth.CodeLifetime.Minutes()))
	return m.client.DialAndSendWithContext(ctx, message)
}
