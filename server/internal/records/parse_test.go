package records

import (
	"encoding/json"
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"stacktally/server/internal/api"
	"stacktally/server/internal/schema"
)

const header = `"id":"%[1]s","updatedAt":1799632800000,"deviceId":"%[1]s"`

func newService(tb testing.TB) *Service {
	validator, err := schema.NewValidator()
	require.NoError(tb, err)
	return &Service{Validator: validator}
}

func newVariableBody() []byte {
	return fmt.Appendf(nil, `{"type":"variable",`+header+`,"deleted":false,`+
		`"data":{"envGroupId":"%[1]s","key":"SERVICE_URL","value":"https://example.com/1"}}`, uuid.New())
}

func TestTombstoneIsStoredWithoutPadding(t *testing.T) {
	id := uuid.New()
	compactBody := fmt.Sprintf(`{"type":"plan",`+header+`,"deleted":true}`, id)

	parsed, _, err := newService(t).parseRecord(fmt.Appendf(nil, `{    "type":"plan",`+header+`,"deleted":true    }`, id))

	require.NoError(t, err)
	require.Len(t, parsed.body, len(compactBody))
	require.JSONEq(t, compactBody, string(parsed.body))
}

// A pull concatenates accepted bodies, so each must be a complete JSON value.
func FuzzAcceptedRecordIsValidJSON(f *testing.F) {
	service := newService(f)
	f.Add(newVariableBody())
	f.Add(fmt.Appendf(nil, `{"type":"plan",`+header+`,"deleted":true}`, uuid.New()))
	f.Add([]byte(`{"type":"project","id":{},"deleted":[],"data":{"logoUri":1}}`))

	f.Fuzz(func(t *testing.T, body []byte) {
		if parsed, id, err := service.parseRecord(body); err == nil {
			require.True(t, json.Valid(parsed.body))
			require.Equal(t, id, parsed.id.String())
		}
	})
}

func BenchmarkParseBatch(b *testing.B) {
	service := newService(b)
	bodies := make([]api.SyncRecord, maxBatchSize)
	for index := range bodies {
		bodies[index] = newVariableBody()
	}

	b.ReportAllocs()
	for b.Loop() {
		_, err := service.parseBatch(bodies)
		require.NoError(b, err)
	}
}
