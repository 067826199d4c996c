export { AssistantsScreen as default } from "@/components/assistants/assistants-screen";
