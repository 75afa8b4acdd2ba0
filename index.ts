import { registerApp } from "./platform/register-app";
import { nativeServices } from "./platform/native-services";

registerApp(nativeServices);
