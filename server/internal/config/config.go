// Package config reads the production settings from the environment.
package config

import (
	"errors"
	"fmt"
	"net/netip"
	"strings"

	"github.com/caarlos0/env/v11"

	"stacktally/server/internal/mailer"
	"stacktally/server/internal/objectstore"
	"stacktally/server/internal/secret"
)

// Config holds every setting. docs/server.md describes each one.
type Config struct {
	ListenAddress string             `env:"LISTEN_ADDRESS" envDefault:":8080"`
	DatabaseURL   string             `env:"DATABASE_URL,notEmpty"`
	RedisURL      string             `env:"REDIS_URL,notEmpty"`
	SecretKeyHex  string             `env:"SECRET_KEY,notEmpty"`
	ProxyCIDRs    []string           `env:"TRUSTED_PROXIES"`
	SMTP          mailer.Config      `envPrefix:"SMTP_"`
	S3            objectstore.Config `envPrefix:"S3_"`

	// Secret and TrustedProxies are SecretKeyHex and ProxyCIDRs, parsed.
	Secret         secret.Key
	TrustedProxies []netip.Prefix
}

// Load parses variables, and fails naming each setting that is missing or weak.
func Load(variables map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: variables})
	if err != nil {
		return Config{}, err
	}
	var settingErrors []error
	if config.Secret, err = secret.ParseKey(config.SecretKeyHex); err != nil {
		settingErrors = append(settingErrors, fmt.Errorf("SECRET_KEY: %w", err))
	}
	if config.TrustedProxies, err = parseProxies(config.ProxyCIDRs); err != nil {
		settingErrors = append(settingErrors, fmt.Errorf("TRUSTED_PROXIES: %w", err))
	}
	if config.SMTP.Security == mailer.SecurityNone && !isLoopback(config.SMTP.Host) {
		settingErrors = append(settingErrors, errors.New("SMTP_SECURITY: none is allowed only when SMTP_HOST is a loopback address"))
	}
	if (config.SMTP.Username == "") != (config.SMTP.Password == "") {
		settingErrors = append(settingErrors, errors.New("SMTP_USERNAME and SMTP_PASSWORD must be set together"))
	}
	return config, errors.Join(settingErrors...)
}

func isLoopback(host string) bool {
	ip, err := netip.ParseAddr(host)
	return host == "localhost" || (err == nil && ip.IsLoopback())
}

func parseProxies(cidrs []string) ([]netip.Prefix, error) {
	var prefixes []netip.Prefix
	for _, cidr := range cidrs {
		prefix, err := netip.ParsePrefix(strings.TrimSpace(cidr))
		if err != nil {
			return nil, err
		}
		if prefix.Bits() == 0 {
			return nil, fmt.Errorf("%s would let any client choose its IP address", prefix)
		}
		prefixes = append(prefixes, prefix)
	}
	return prefixes, nil
}
