// One QuickFIX acceptor session, validating both directions against the dictionary.
//
// QuickFIX 1.15 can listen only on every interface, so this program opens no socket. Its
// parent owns the connection and exchanges lines of "<verb> <payload>" with it:
//   stdin:  connect, disconnect, tick, receive <message>, send <message>
//   stdout: connected, close, transmit <message>, application <message>
#include <quickfix/Application.h>
#include <quickfix/MessageStore.h>
#include <quickfix/Responder.h>
#include <quickfix/Session.h>
#include <quickfix/SessionFactory.h>
#include <quickfix/SessionSettings.h>

#include <ctime>
#include <iostream>
#include <string>

namespace {

void writeEvent(const std::string& verb, const std::string& payload = "") {
  std::cout << verb << ' ' << payload << std::endl;
}

class Bridge : public FIX::NullApplication, public FIX::Responder {
 public:
  explicit Bridge(const FIX::DataDictionary& dictionary) : dictionary_(dictionary) {}

  void fromApp(const FIX::Message& message, const FIX::SessionID&) throw() override {
    writeEvent("application", message.toString());
  }

  bool send(const std::string& text) noexcept override {
    dictionary_.validate(FIX::Message(text, dictionary_));
    writeEvent("transmit", text);
    return true;
  }

  void disconnect() override { writeEvent("close"); }

 private:
  const FIX::DataDictionary& dictionary_;
};

std::string formatTimeOfDay(int offsetSeconds) {
  const FIX::UtcTimeOnly time(std::time(nullptr) + offsetSeconds);
  return FIX::UtcTimeOnlyConvertor::convert(time);
}

FIX::Dictionary createSettings(const std::string& dictionaryPath) {
  FIX::Dictionary settings;
  settings.setString(FIX::CONNECTION_TYPE, "acceptor");
  settings.setBool(FIX::USE_DATA_DICTIONARY, true);
  settings.setString(FIX::DATA_DICTIONARY, dictionaryPath);
  // QuickFIX resets its sequence numbers at the end time, which no test run may reach.
  settings.setString(FIX::START_TIME, formatTimeOfDay(-3600));
  settings.setString(FIX::END_TIME, formatTimeOfDay(12 * 3600));
  return settings;
}

}  // namespace

int main(int argc, char** argv) {
  if (argc != 4) {
    std::cerr << "Usage: acceptor DICTIONARY_PATH SENDER_COMP_ID TARGET_COMP_ID" << std::endl;
    return 2;
  }
  const FIX::DataDictionary dictionary{std::string(argv[1])};
  Bridge bridge(dictionary);
  FIX::MemoryStoreFactory storeFactory;
  FIX::SessionFactory sessionFactory(bridge, storeFactory, nullptr);
  FIX::Session& session =
      *sessionFactory.create(FIX::SessionID("FIX.4.4", argv[2], argv[3]), createSettings(argv[1]));

  for (std::string verb, payload; std::getline(std::getline(std::cin, verb, ' '), payload);) {
    if (verb == "connect") {
      session.setResponder(&bridge);
      writeEvent("connected");
    } else if (verb == "disconnect") {
      session.disconnect();
    } else if (verb == "tick") {
      session.next();
    } else if (verb == "receive") {
      session.next(payload, FIX::UtcTimeStamp());
    } else if (verb == "send") {
      FIX::Message message(payload, dictionary, false);
      session.send(message);
    }
  }
}
