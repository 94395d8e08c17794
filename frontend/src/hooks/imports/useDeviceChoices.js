import { sensorDeviceSchema } from '@barazda/core';
import { useState } from 'react';

export const NEW_DEVICE = 'newDevice';

/** Stands for a machine, or for a file of several spots, which is no named device. */
const UNNAMED_SOURCE = { nameInFile: null, knownDeviceId: null };

/**
 * One question per device that the previewed file is from. Two probes of one model write the same
 * columns, so an existing device is preselected only where the file proves it.
 */
export function useDeviceChoices({ field, kind, preview, onSelectDevice }) {
  const [answersByKey, setAnswersByKey] = useState({});

  const fileDevices = kind === 'sensor' ? (preview.sensorDevices ?? []) : [];
  const isFixed = fileDevices.length > 0;
  const namedDevices = isFixed ? preview.fieldDevices : [];
  const otherImports = (preview.overlappingImports ?? []).filter(
    (item, _, items) =>
      items.find(({ deviceId }) => deviceId === item.deviceId) === item &&
      !namedDevices.some(({ id }) => id === item.deviceId),
  );
  const hasCandidates = namedDevices.length + otherImports.length > 0;

  function createQuestion({ nameInFile, name, bounds, knownDeviceId }) {
    const key = [field.id, kind, nameInFile].join();
    const isEvidentlyNew =
      !hasCandidates ||
      (nameInFile !== null &&
        namedDevices.every(({ namesInFiles }) => namesInFiles.length > 0) &&
        otherImports.length === 0);
    const answer = {
      deviceId: knownDeviceId ?? (isEvidentlyNew ? NEW_DEVICE : null),
      name,
      position: null,
      ...answersByKey[key],
    };
    const needsDetails = isFixed && answer.deviceId === NEW_DEVICE;
    return {
      key,
      nameInFile,
      answer,
      needsDetails,
      hasCoordinates: Boolean(bounds),
      isAnswered: needsDetails
        ? answer.position !== undefined && sensorDeviceSchema.isValidSync(answer)
        : answer.deviceId !== null,
      changeAnswer(changes) {
        setAnswersByKey((answers) => ({ ...answers, [key]: { ...answers[key], ...changes } }));
        if (changes.deviceId && nameInFile === null)
          onSelectDevice(changes.deviceId === NEW_DEVICE ? null : changes.deviceId);
      },
    };
  }

  const isAsked = !preview.importedKinds?.includes(kind) && (isFixed || otherImports.length > 0);
  const questions = isAsked ? (isFixed ? fileDevices : [UNNAMED_SOURCE]).map(createQuestion) : [];
  const choices = questions.map(({ nameInFile, answer: { deviceId, ...details } }) =>
    deviceId === NEW_DEVICE ? { nameInFile, ...details } : { nameInFile, deviceId },
  );
  return {
    questions,
    namedDevices,
    otherImports,
    isFixed,
    hasAnswers: Object.keys(answersByKey).length > 0,
    request: isFixed ? { sensorDevices: choices } : { deviceId: choices[0]?.deviceId },
  };
}
