import AsyncStorage from "@react-native-async-storage/async-storage";
import { atom, type WritableAtom } from "jotai";
import { parseStoredJson } from "@/libs/storage";

/** A preference that survives a restart. It reads as `initialValue` until storage has answered. */
export function createStoredAtom<Value>(
  key: string,
  initialValue: Value,
): WritableAtom<Value, [Value], void> {
  const valueAtom = atom(initialValue);
  valueAtom.onMount = (setValue) => {
    AsyncStorage.getItem(key).then(
      (text) => setValue(parseStoredJson<Value>(text) ?? initialValue),
      console.warn,
    );
  };

  return atom(
    (get) => get(valueAtom),
    (_get, set, value: Value) => {
      set(valueAtom, value);
      AsyncStorage.setItem(key, JSON.stringify(value)).catch(console.warn);
    },
  );
}
