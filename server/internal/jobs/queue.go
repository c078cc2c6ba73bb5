// Package jobs runs background work on asynq: sending sign-in codes, and the periodic cleanup.
package jobs

import (
	"context"
	"crypto/aes"
	"crypto/cipher"
	"errors"
	"fmt"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/hibiken/asynq"

	"stacktally/server/internal/auth"
	"stacktally/server/internal/secret"
)

const (
	sendCodeTaskType = "send_code"
	cleanupTaskType  = "cleanup"
	enqueueTimeout   = 3 * time.Second
	sendCodeTimeout  = 30 * time.Second
	// With getRetryDelay, the retries outlast auth.CodeLifetime.
	maxSendRetryCount = 15
)

// Queue implements auth.CodeQueue. It encrypts payloads, so Redis holds no code or address.
type Queue struct {
	redis  asynq.RedisConnOpt
	client *asynq.Client
	cipher cipher.AEAD
}

// NewQueue validates redisURL without connecting.
func NewQueue(redisURL string, key secret.Key) (*Queue, error) {
	redis, err := asynq.ParseRedisURI(redisURL)
	if err != nil {
		// The library's error quotes the URL, which may contain a password.
		return nil, errors.New("REDIS_URL: expected a URL like redis://:password@host:6379/0, or rediss:// for TLS")
	}
	block, err := aes.NewCipher(key.Derive("job payload"))
	if err != nil {
		return nil, err
	}
	payloadCipher, err := cipher.NewGCMWithRandomNonce(block)
	if err != nil {
		return nil, err
	}
	return &Queue{redis: redis, client: asynq.NewClient(redis), cipher: payloadCipher}, nil
}

// Close releases the queue's connections.
func (q *Queue) Close() error {
	return q.client.Close()
}

// EnqueueCode implements auth.CodeQueue.
func (q *Queue) EnqueueCode(ctx context.Context, message auth.CodeMessage) error {
	plaintext, err := json.Marshal(message)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	task := asynq.NewTask(sendCodeTaskType, q.cipher.Seal(nil, nil, plaintext, nil))
	_, err = q.client.EnqueueContext(ctx, task, asynq.MaxRetry(maxSendRetryCount), asynq.Timeout(sendCodeTimeout))
	return err
}

func (q *Queue) decryptCode(payload []byte) (message auth.CodeMessage, err error) {
	plaintext, err := q.cipher.Open(nil, nil, payload, nil)
	if err != nil {
		return message, fmt.Errorf("decrypt payload: %w", err)
	}
	err = json.Unmarshal(plaintext, &message)
	return message, err
}
