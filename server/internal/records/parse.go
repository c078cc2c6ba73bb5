package records

import (
	"errors"
	"fmt"
	"path"
	"strings"
	"sync"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/google/uuid"

	"stacktally/server/internal/api"
	"stacktally/server/internal/problem"
)

// Schema validation is a third of the time of a full push, so it runs on several cores.
const recordsPerGoroutine = 64

// record is a validated record, with the fields that the server acts on.
type record struct {
	id         uuid.UUID
	recordType string
	updatedAt  int64
	deviceID   string
	isDeleted  bool
	logoSHA256 *string
	body       []byte
}

// parseBatch validates every record, and fails with invalid_records naming all that are invalid.
func (s *Service) parseBatch(bodies []api.SyncRecord) ([]record, error) {
	batch := make([]record, len(bodies))
	ids := make([]string, len(bodies))
	parseErrors := make([]error, len(bodies))
	var parsing sync.WaitGroup
	for start := 0; start < len(bodies); start += recordsPerGoroutine {
		parsing.Go(func() {
			for index := start; index < min(start+recordsPerGoroutine, len(bodies)); index++ {
				batch[index], ids[index], parseErrors[index] = s.parseRecord(bodies[index])
			}
		})
	}
	parsing.Wait()

	idCounts := make(map[string]int, len(ids))
	for _, id := range ids {
		idCounts[id]++
	}
	var invalidRecords []api.InvalidRecord
	for index, err := range parseErrors {
		if err == nil && idCounts[ids[index]] > 1 {
			err = errors.New("/id: appears more than once in the batch")
		}
		if err != nil {
			invalidRecords = append(invalidRecords, api.InvalidRecord{Index: index, ID: ids[index], Reason: err.Error()})
		}
	}
	if len(invalidRecords) > 0 {
		err := problem.New(api.ProblemCodeInvalidRecords, "%d of %d records are invalid", len(invalidRecords), len(bodies))
		err.InvalidRecords = invalidRecords
		return nil, err
	}
	return batch, nil
}

// parseRecord returns the record's id as sent, also when the record is invalid.
func (s *Service) parseRecord(body []byte) (parsed record, id string, err error) {
	var value any
	if err := json.Unmarshal(body, &value); err != nil {
		return record{}, readIDLeniently(body), err
	}
	fields, ok := value.(map[string]any)
	if !ok {
		return record{}, "", errors.New("a record must be an object")
	}
	id, _ = fields["id"].(string)
	recordType, _ := fields["type"].(string)
	if !api.RecordType(recordType).Valid() {
		return record{}, id, fmt.Errorf("/type: unknown record type %.40q", recordType)
	}
	isDeleted := fields["deleted"] == true
	if err := s.Validator.Validate(getSchemaName(recordType, isDeleted), fields); err != nil {
		return record{}, id, err
	}
	if isDeleted {
		// Tombstones bypass the quota, so re-encode them to drop any padding.
		if body, err = json.Marshal(fields); err != nil {
			return record{}, id, err
		}
	}
	// The schema guarantees the format of id and the types of the asserted fields.
	return record{
		id:         uuid.MustParse(id),
		recordType: recordType,
		updatedAt:  int64(fields["updatedAt"].(float64)),
		deviceID:   fields["deviceId"].(string),
		isDeleted:  isDeleted,
		logoSHA256: getLogoSHA256(fields),
		body:       body,
	}, id, nil
}

// getSchemaName selects one branch of SyncRecord, which gives a precise error and avoids trying
// the other twelve.
func getSchemaName(recordType string, isDeleted bool) string {
	if isDeleted {
		return "Tombstone"
	}
	return strings.ToUpper(recordType[:1]) + recordType[1:] + "Record"
}

func getLogoSHA256(fields map[string]any) *string {
	data, _ := fields["data"].(map[string]any)
	logoURI, ok := data["logoUri"].(string)
	if !ok {
		return nil
	}
	return new(strings.TrimSuffix(path.Base(logoURI), path.Ext(logoURI)))
}

// readIDLeniently finds the id of a record that strict decoding rejects.
func readIDLeniently(body []byte) string {
	var header struct {
		ID string `json:"id"`
	}
	if err := json.Unmarshal(body, &header, DeferredValidation); err != nil {
		return ""
	}
	return header.ID
}

// DeferredValidation are the options for decoding a push's envelope. They let an unpaired surrogate
// or a duplicate name through, so that it invalidates its own record and not the whole request.
var DeferredValidation = json.JoinOptions(jsontext.AllowInvalidUTF8(true), jsontext.AllowDuplicateNames(true))
