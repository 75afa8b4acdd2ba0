export { CreateOrganisationScreen as default } from "@/components/auth/create-organisation-screen";
