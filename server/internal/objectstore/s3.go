// Package objectstore keeps file content in an S3-compatible bucket.
package objectstore

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"net/url"
	"strings"

	"github.com/minio/minio-go/v7"
	"github.com/minio/minio-go/v7/pkg/credentials"

	"stacktally/server/internal/files"
)

// The app retries a 503 itself, so a long series of retries here would only delay the response.
const maxAttemptCount = 3

// Config holds the S3_ settings.
type Config struct {
	Endpoint        string `env:"ENDPOINT,notEmpty"`
	Region          string `env:"REGION"`
	Bucket          string `env:"BUCKET,notEmpty"`
	AccessKeyID     string `env:"ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"SECRET_ACCESS_KEY,notEmpty"`
}

// Bucket implements files.ObjectStore.
type Bucket struct {
	client *minio.Client
	name   string
}

// New validates config without connecting. The bucket must already exist.
func New(config Config) (*Bucket, error) {
	endpoint, err := url.Parse(config.Endpoint)
	if err != nil || (endpoint.Scheme != "https" && endpoint.Scheme != "http") || strings.Trim(endpoint.Path, "/") != "" {
		return nil, errors.New("S3_ENDPOINT: expected a URL with no path, like https://s3.example.com")
	}
	client, err := minio.New(endpoint.Host, &minio.Options{
		Creds:      credentials.NewStaticV4(config.AccessKeyID, config.SecretAccessKey, ""),
		Secure:     endpoint.Scheme == "https",
		Region:     config.Region,
		MaxRetries: maxAttemptCount,
	})
	if err != nil {
		return nil, fmt.Errorf("S3_ENDPOINT: %w", err)
	}
	return &Bucket{client: client, name: config.Bucket}, nil
}

// PutObject implements files.ObjectStore.
func (b *Bucket) PutObject(ctx context.Context, key string, file files.File) error {
	_, err := b.client.PutObject(ctx, b.name, key, bytes.NewReader(file.Content), int64(len(file.Content)),
		minio.PutObjectOptions{ContentType: file.ContentType})
	return err
}

// GetObject implements files.ObjectStore.
func (b *Bucket) GetObject(ctx context.Context, key string) ([]byte, error) {
	object, err := b.client.GetObject(ctx, b.name, key, minio.GetObjectOptions{})
	if err != nil {
		return nil, err
	}
	defer object.Close()
	return io.ReadAll(object)
}

// DeleteObject implements files.ObjectStore.
func (b *Bucket) DeleteObject(ctx context.Context, key string) error {
	return b.client.RemoveObject(ctx, b.name, key, minio.RemoveObjectOptions{})
}
